/**
 * The handle of long work on the thread that it shares with the screen.
 * Both waits reject with the `cancelled` error once the work is cancelled.
 */
export interface Task {
  /** Call between small steps: lets the screen run when the current slice is used up. */
  checkpoint(): Promise<void>;
  /** Call before a library call that cannot be cut: always lets the screen run. */
  giveWay(): Promise<void>;
  report(done: number, total: number, stage?: string): void;
}
