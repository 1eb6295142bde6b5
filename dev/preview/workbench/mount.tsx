import './workbench.css';

import type { Root } from 'react-dom/client';

import { Workbench } from './Workbench';

export function mountPage(root: Root): void {
  root.render(<Workbench />);
}
