import { execFileSync } from 'node:child_process';

import { ROOT_DIRECTORY, SERVER_BINARY_PATH } from './environment';

export default function buildServer() {
  // Without VCS stamps and absolute paths, Go relinks only when the source has changed.
  const flags = ['-buildvcs=false', '-trimpath', '-o', SERVER_BINARY_PATH];
  execFileSync('go', ['build', '-C', 'backend', ...flags, './dev'], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}
