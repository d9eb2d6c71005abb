// Runs in the page before the app. It keeps the code of each module that has run when the first row is drawn.
const run = [];
let define;

// Metro's bundle hands every module to `__d`.
Object.defineProperty(window, '__d', {
  set: (metros) => (define = metros),
  get:
    () =>
    (module, ...rest) =>
      define((...given) => (run.push(module), module(...given)), ...rest),
});

window.codeBeforeFirstRow = new Promise((resolve) => {
  const rows = new MutationObserver(() => {
    if (!document.querySelector('[data-testid$="-card"]')) return;
    rows.disconnect();
    resolve(run.join());
  });
  rows.observe(document, { childList: true, subtree: true });
});
