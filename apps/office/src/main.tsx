import { reportCrash } from '@river-ferry/contract/crashes';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router-dom';
import { App } from './shell/app.tsx';
import { ignoreSecondClicks } from './shell/second-click.ts';

ignoreSecondClicks();

const router = createBrowserRouter([{ path: '*', element: <App /> }]);

function report(error: unknown): void {
  console.error(error);
  void reportCrash(fetch, location.origin, 'office', error);
}

const root = document.getElementById('root');
if (root)
  createRoot(root, { onCaughtError: report, onUncaughtError: report }).render(<RouterProvider router={router} />);
