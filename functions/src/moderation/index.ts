export { blockPerson, unblockPerson } from './blockPerson';
export { inspectContent, moderate } from './moderate';
export { countModeration, listSuspended } from './overview';
export { eraseOldReports, reportContent } from './reportContent';
