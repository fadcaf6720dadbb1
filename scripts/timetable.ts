/** Reads requests as CSV from standard input and prints their prayer times. See docs/prayer-times.md. */
import {buffer} from 'node:stream/consumers';
import {createTimetable} from './timetableCsv';

buffer(process.stdin)
  .then(input => console.log(createTimetable(input)))
  .catch((error: Error) => {
    console.error(`timetable: ${error.message}`);
    process.exitCode = 1;
  });
