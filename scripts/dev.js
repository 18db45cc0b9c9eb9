// Starts the development server and Expo. Arguments are passed to `expo start`.
const { spawn } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const HEALTH_URL = 'http://127.0.0.1:8000/health';

function isServerHealthy() {
  return fetch(HEALTH_URL).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Starts a child process whose exit ends this process, and the reverse. */
function startProcess(command, args, options) {
  const child = spawn(command, args, options);
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
}

async function startDevelopment() {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      "The server's packages are missing: run `poetry -C server install` (Python 3.11+, Poetry 2).",
    );
    process.exit(1);
  }
  process.on('SIGTERM', () => process.exit());
  startProcess(PYTHON_PATH, ['-u', '-m', 'dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  while (!(await isServerHealthy())) await sleep(300);
  // Expo keeps the terminal, which it needs for its QR code and key commands.
  startProcess('expo', ['start', 'dev', '--go', ...process.argv.slice(2)], { stdio: 'inherit' });
}

startDevelopment();
