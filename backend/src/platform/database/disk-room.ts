import type Sqlite from 'better-sqlite3';
import { randomBytes } from 'node:crypto';
import { closeSync, openSync, statfsSync, statSync, unlinkSync, writeSync } from 'node:fs';

const MB = 1024 * 1024;
/** Growth stops this early, so that sign-in and deletes still have room for SQLite's log. */
const RESERVE = 64 * MB;
const SPARE = 8 * MB;
const CAREFUL_AFTER_FAILURE_MS = 60_000;

/** Disk space to give back when another program fills the disk. It has no name, and so goes with the process. */
function holdSpace(path: string, bytes: number) {
  let file: number | undefined;
  try {
    file = openSync(path, 'w', 0o600);
    unlinkSync(path);
    // Random, since some filesystems store zeros in no space.
    const block = randomBytes(MB / 4);
    for (let written = 0; written < bytes;) written += writeSync(file, block);
  } catch {
    // Whatever was written is the spare.
  }
  return () => file === undefined || closeSync(file);
}

/** Watches the disk under a SQLite file. */
export class DiskRoom {
  private giveSpareBack: (() => unknown) | undefined;
  private hadRoom = true;
  private isCareful = false;
  private failedAt = -Infinity;

  constructor(private readonly connection: Sqlite.Database) {}

  /** False when only the reserve is left. */
  hasRoom() {
    if (this.connection.memory) return true;
    const { bavail, blocks, bsize } = statfsSync(this.connection.name);
    // Some network filesystems report no size.
    if (blocks === 0) return true;
    const free = bavail * bsize;
    const reserve = Math.min(RESERVE, (blocks * bsize) / 4);
    const spare = Math.min(SPARE, reserve / 2);
    if (free < spare) this.close();
    else if (free > reserve + spare)
      this.giveSpareBack ??= holdSpace(`${this.connection.name}-spare-${process.pid}`, spare);
    // Without the margin, undoing the write that was refused would count as making room.
    const needed = this.hadRoom ? reserve : reserve * 1.1;
    this.hadRoom = free > 2 * reserve || (free > reserve / 2 && free + this.unusedInFile() > needed);
    return this.hadRoom;
  }

  /**
   * On a tight disk each commit is moved out of the log at once. Deleted data is then not overwritten
   * until its pages are used again, since overwriting needs as much log as there was data.
   */
  beforeCommit() {
    const isTight = !this.hasRoom() || performance.now() - this.failedAt < CAREFUL_AFTER_FAILURE_MS;
    if (isTight === this.isCareful) return;
    this.isCareful = isTight;
    this.connection.pragma(`secure_delete = ${isTight ? 'FAST' : 'ON'}`);
    this.connection.pragma(`wal_autocheckpoint = ${isTight ? 1 : 1000}`);
  }

  /** A commit that found no room leaves a log that has taken all of it. */
  afterFullDisk() {
    this.failedAt = performance.now();
    try {
      this.connection.pragma('wal_checkpoint(TRUNCATE)');
    } catch {
      // The next commit tries again.
    }
  }

  close() {
    this.giveSpareBack?.();
    this.giveSpareBack = undefined;
  }

  /** The file never shrinks, but its free pages are used again. Negative while the log has pages to add to it. */
  private unusedInFile() {
    const read = (name: string) => this.connection.pragma(name, { simple: true }) as number;
    return (
      statSync(this.connection.name).size - (read('page_count') - read('freelist_count')) * read('page_size')
    );
  }
}
