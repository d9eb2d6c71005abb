import type { ReactNode } from 'react';

export type LayerProps = { label: string; onClose(): void; children: ReactNode };
