import { createBrowserRouter, Navigate } from 'react-router';
import { IdsPage } from '../pages/IdsPage';
import { CrashPage, NotFoundPage } from '../pages/ProblemPages';
import { Frame } from './Frame';

const pages = [
  { index: true, element: <Navigate to="/ids" replace /> },
  { path: 'ids/:id?', Component: IdsPage },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [{ Component: Frame, children: [{ ErrorBoundary: CrashPage, children: pages }] }],
  { basename: import.meta.env.BASE_URL },
);
