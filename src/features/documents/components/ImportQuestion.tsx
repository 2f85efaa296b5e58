import { useStore } from 'zustand';
import type { Importer } from '../importer';
import { ChoosePagesDialog } from './ChoosePagesDialog';
import { PasswordDialog } from './PasswordDialog';

export function ImportQuestion({ importer }: { importer: Importer }) {
  const current = useStore(importer.state, (imports) => imports.current);
  if (current?.step === 'password') return <PasswordDialog {...current} />;
  return current?.step === 'pages' ? <ChoosePagesDialog {...current} /> : null;
}
