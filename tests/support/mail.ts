import { INBOX_URL } from '../../dev/addresses';
import { eventually } from './eventually';

const inbox = (path, to, options?) =>
  fetch(`${INBOX_URL}/${path}?to=${encodeURIComponent(to)}`, options);

/** Everything sent to an address, oldest first. */
export const mailTo = async (address) => (await inbox('messages', address)).json();

/** The newest mail to an address whose subject matches, once there is one. */
export const waitForMail = (address, subject = /./) =>
  eventually(async () => {
    const mail = (await mailTo(address)).findLast((sent) => subject.test(sent.subject));
    if (!mail) throw new Error(`No mail to ${address} matches ${subject}.`);
    return mail;
  });

export const setMailOutage = (address, down) =>
  inbox('outage', address, { method: down ? 'PUT' : 'DELETE' });
