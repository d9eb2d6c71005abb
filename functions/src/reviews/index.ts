export { createReview } from './createReview';
export { editReview } from './editReview';
export { replyToReview } from './replyToReview';
