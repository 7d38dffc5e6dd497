import { COMMIT_TAGS_HEADER } from '@standmark/domain';
import { createHttpApi } from '../httpApi';

it('hands a phone a backlog as text, which React Native packs', async () => {
  const call = jest
    .fn()
    .mockResolvedValue({ data: { results: [] }, headers: { [COMMIT_TAGS_HEADER]: '' } });
  const changes = [{ id: 'first' }, { id: 'second' }];
  await createHttpApi({ call }).withToken('token').push(changes);
  expect(call.mock.calls[0][0]).toMatchObject({
    data: JSON.stringify({ changes }),
    headers: { 'content-encoding': 'gzip' },
  });
});
