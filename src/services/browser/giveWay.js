const SLICE_MS = 1;

let sliceStart = 0;

/** Awaited between the steps of a long job, so that a tap waits for one slice of it at most.
 * It posts a message, since a hidden tab's timers are held back. */
export async function giveWay() {
  if (performance.now() - sliceStart < SLICE_MS) return;
  const { port1, port2 } = new MessageChannel();
  await new Promise((resolve) => {
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
  port1.close();
  sliceStart = performance.now();
}
