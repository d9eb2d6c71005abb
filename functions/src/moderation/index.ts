export { blockPerson, unblockPerson } from './blockPerson';
export { inspectContent } from './inspectContent';
export { moderate } from './moderate';
export { countModeration, listNoShows, listSuspended } from './overview';
export { reportContent } from './reportContent';
