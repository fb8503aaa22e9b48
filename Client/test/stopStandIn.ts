/** Left by startStandIn, since Jest loads the two files apart. */
declare const stopStandIn: () => Promise<void>;

export default function teardown(): Promise<void> {
  return stopStandIn();
}
