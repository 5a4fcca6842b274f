// Builds and runs the development API, and does both again after each edit.
import nodemon from 'nodemon';

let hasRestarted = false;

nodemon({
  exec: 'npm run -s build -w backend && node --enable-source-maps dev/api/main.js',
  watch: ['backend/src', 'domain/src', 'dev'],
  ignore: ['dev/app', 'dev/.data'],
  ext: 'js',
  delay: 1000,
  signal: 'SIGTERM',
})
  // Used as a module, nodemon catches SIGTERM and SIGINT but leaves exiting to its caller.
  .on('quit', () => process.exit())
  .on('restart', () => (hasRestarted = true))
  .on('crash', () => {
    if (hasRestarted) {
      console.error('The API exited with the error above. It restarts on the next edit.');
    } else {
      console.error('The API exited with the error above.');
      // This makes the launcher stop the other processes.
      process.exit(1);
    }
  });
