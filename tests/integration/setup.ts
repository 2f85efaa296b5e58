import { setLogLevel } from 'firebase/firestore';
import { closeClients } from '../../dev/node/client';

// The SDK logs every refusal, and these tests earn many on purpose.
setLogLevel('silent');

afterAll(closeClients);
