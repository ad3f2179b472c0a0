import { createRoot } from 'react-dom/client';

import { DevPage } from './DevPage';
import type { PageData } from './page-data';

/** Defined by server.ts when it bundles this file. */
declare const PAGE_DATA: PageData;

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');

createRoot(container).render(<DevPage {...PAGE_DATA} />);
