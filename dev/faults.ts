type Fault =
  | 'read'
  | 'write'
  | 'fileWrite'
  | 'videoPermission'
  | 'videoCopy'
  | 'videoPlayer'
  | 'frameIndex';

/** A fake fails while the page's address has `?fault=<name>`. */
export function hasFault(fault: Fault): boolean {
  return new URLSearchParams(window.location.search)
    .getAll('fault')
    .includes(fault);
}

export function throwIfFault(fault: Fault): void {
  if (hasFault(fault)) {
    throw new Error(`Simulated fault "${fault}".`);
  }
}
