/** Records a test server's log. Spread `serverOptions` into `startTestServer`. */
export function createLogRecorder() {
  const lines = [];
  return {
    serverOptions: {
      config: {LOG_LEVEL: 'debug'},
      logStream: {write: line => lines.push(line)},
    },
    getText: () => lines.join(''),
    findLastEntry: message =>
      lines.map(line => JSON.parse(line)).findLast(({msg}) => msg === message),
  };
}
