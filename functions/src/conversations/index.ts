export { readConversation } from './readConversation';
export { remaskMessages } from './remaskMessages';
export { sendMessage } from './sendMessage';
