import assert from 'node:assert/strict';
import {test} from 'node:test';
import iconv from 'iconv-lite';
import {startTestServer} from '../support/start-test-server.js';
import {
  BUYER_HEADER,
  importFile,
  listRecords,
  postFile,
  previewFile,
} from './import-fixtures.js';

const {admin} = await startTestServer();

function encodeBuyers(names, encoding) {
  const rows = names.map(name => `${name},1 Main St,Fernhill`);
  return iconv.encode([BUYER_HEADER, ...rows].join('\r\n'), encoding);
}

test('a file without Unicode reports its encoding with its most accented value', async () => {
  const file = encodeBuyers(['Café Luna', 'Crème Brûlée', 'Deli'], 'cp1252');

  const {encodingCheck} = await previewFile(admin, 'buyers', file);

  assert.deepEqual(encodingCheck, {
    encoding: 'windows-1252',
    sampleText: 'Crème Brûlée',
  });
});

test('the sample of a long value starts at its first accented word', async () => {
  const file = encodeBuyers([`${'Deli '.repeat(15)}Müller`], 'cp1252');

  const {encodingCheck} = await previewFile(admin, 'buyers', file);

  assert.equal(encodingCheck.sampleText, 'Müller');
});

for (const [name, encoding] of [
  ['Deli', 'ascii'],
  ['Żabka Łąkowa', 'utf-8'],
  ['Żabka Łąkowa', 'utf-16'],
  ['山田商店', 'utf-16'],
]) {
  test(`"${name}" in ${encoding} needs no encoding check`, async () => {
    const file = encodeBuyers([name], encoding);

    const {encodingCheck} = await previewFile(admin, 'buyers', file);

    assert.equal(encodingCheck, null);
  });
}

for (const [name, encoding] of [
  ['Żabka Łąkowa', 'windows-1250'],
  ['Šťastná večerka', 'windows-1250'],
  ['Пекарня Колос', 'windows-1251'],
  ['Φούρνος Ελένη', 'windows-1253'],
  ['Doğan Fırını', 'windows-1254'],
  ['מאפיית הגליל', 'windows-1255'],
  ['مخبز النور', 'windows-1256'],
  ['Kepykla Rūta', 'windows-1257'],
  ['Bäckerei Müller', 'macintosh'],
]) {
  const file = encodeBuyers([name], encoding);

  test(`"${name}" in ${encoding} gets an encoding check`, async () => {
    const {encodingCheck} = await previewFile(admin, 'buyers', file);

    assert.equal(encodingCheck.encoding, 'windows-1252');
  });

  test(`"${name}" is stored intact when ${encoding} is chosen`, async () => {
    await importFile(admin, 'buyers', file, {encoding});

    const [buyer] = await listRecords(admin, 'buyers', {q: name});
    assert.equal(buyer.name, name);
  });
}

test('an unknown encoding is refused by name', async () => {
  const file = encodeBuyers(['Deli'], 'ascii');

  const {body} = await postFile(admin, 'buyers', file, {encoding: 'base64'});

  assert.match(body.details.fields.encoding, /must be one of windows-1252/);
});
