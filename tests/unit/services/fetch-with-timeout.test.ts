import { fetchWithTimeout } from '@/services/fetch-with-timeout';

it('rejects with code timeout after 15 seconds without a response', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_request, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );

  const response = fetchWithTimeout(new Request('http://localhost/home'));
  jest.advanceTimersByTime(15_000);

  await expect(response).rejects.toMatchObject({ code: 'timeout' });
});
