import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';
import { closeClients } from '../../dev/node/client';

// The SDK logs every refusal, and these tests earn many on purpose.
setLogLevel('silent');
setLiteLogLevel('silent');

afterAll(closeClients);
