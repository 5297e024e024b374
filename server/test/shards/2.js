import {runShard} from '../support/run-shard.js';

await runShard(2);
