import {createFakeClock} from '../../../dev/adapters/createFakeClock';
import {ConnectionStore} from './ConnectionStore';

const clock = createFakeClock();

afterEach(clock.clearAllTimers);

function createConnection(checkHealth) {
  return ConnectionStore.create(
    {},
    {adapters: {clock}, publicApi: {auth: {checkHealth}}},
  );
}

function rejectRequest() {
  return Promise.reject(new Error('no response'));
}

test('failures that arrive together cause one probe', async () => {
  const checkHealth = jest.fn(rejectRequest);
  const connection = createConnection(checkHealth);

  await Promise.all([connection.probeServer(), connection.probeServer()]);

  expect(checkHealth).toHaveBeenCalledTimes(1);
});

test('a network change during a probe is followed by another probe', async () => {
  const checkHealth = jest.fn(rejectRequest).mockResolvedValueOnce({});
  const connection = createConnection(checkHealth);

  await Promise.all([
    connection.probeServer(),
    connection.handleNetworkChange(),
  ]);

  expect(connection.isOffline).toBe(true);
});

test('an offline connection probes again by itself', async () => {
  const checkHealth = jest.fn(rejectRequest);
  await createConnection(checkHealth).probeServer();

  clock.advance(2000);

  expect(checkHealth).toHaveBeenCalledTimes(2);
});
