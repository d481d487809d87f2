import { sendRequest } from '@/services/send-request';

it('rejects with code timeout after 15 seconds without a response', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_request, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );

  const response = sendRequest(new Request('http://localhost/home'));
  jest.advanceTimersByTime(15_000);

  await expect(response).rejects.toMatchObject({ code: 'timeout' });
});
