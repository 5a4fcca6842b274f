// Entry point of the child process that encodes one large image.
import { encodeSizes } from './encodeSizes.js';

process.on('message', async (source) => process.send({ sizes: await encodeSizes(source) }));
