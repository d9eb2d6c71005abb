// Leaflet's stylesheet, in the browser preview, names pictures beside it, which Metro does not follow.
module.exports = { plugins: { 'postcss-url': { url: 'inline' } } };
