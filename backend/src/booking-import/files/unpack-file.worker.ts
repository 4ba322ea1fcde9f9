// The entry point of the child processes that `UnpackPool` starts.
import workerpool from 'workerpool';
import { unpackFile } from './unpack-file.ts';

workerpool.worker({ unpackFile });
