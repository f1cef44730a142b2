import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createLazyComponent } from './lazy-component.tsx';

const Content = () => <Text>content</Text>;
const Fallback = () => <Text>fallback</Text>;

test('the fallback is shown while the import is pending', async () => {
  const LazyContent = createLazyComponent(() => new Promise(() => {}), Fallback);

  await render(<LazyContent />);

  expect(screen.getByText('fallback')).toBeOnTheScreen();
});

test('a second mount does not import again', async () => {
  const importContent = jest.fn().mockResolvedValue(Content);
  const LazyContent = createLazyComponent(importContent, Fallback);
  await render(<LazyContent />);

  await render(<LazyContent />);

  expect(screen.getByText('content')).toBeOnTheScreen();
  expect(importContent).toHaveBeenCalledTimes(1);
});

test('a failed import is thrown, and the next mount repeats it', async () => {
  const importContent = jest
    .fn()
    .mockRejectedValueOnce(new Error('download failed'))
    .mockResolvedValue(Content);
  const LazyContent = createLazyComponent(importContent, Fallback);
  await expect(render(<LazyContent />)).rejects.toThrow('download failed');

  await render(<LazyContent />);

  expect(screen.getByText('content')).toBeOnTheScreen();
});
