import { describeApi } from './describeApi';

void describeApi().then(console.log);
