export { planWebhook } from './planWebhook';
export { saveCentre } from './saveCentre';
export { switchPractice } from './switchPractice';
