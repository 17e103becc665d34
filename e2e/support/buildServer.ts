import { execFileSync } from 'node:child_process';

import { ROOT_DIRECTORY, SERVER_BINARY_PATH } from './environment';

export default function buildServer() {
  // Without a VCS stamp, Go relinks only when the source has changed.
  const flags = ['-buildvcs=false', '-o', SERVER_BINARY_PATH];
  execFileSync('go', ['build', '-C', 'backend', ...flags, './dev'], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}
