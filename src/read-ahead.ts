// A small script of its own, which runs while `main.ts` is still loading: angular.json lists it under "polyfills".
// By the time that Angular has started, the learner's profile has been read.
import { Database } from './app/common/device/database';

globalThis.appDatabase = new Database();
appDatabase.readAhead();
