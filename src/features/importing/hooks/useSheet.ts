import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { assertImportableSize, sheetOf, type Sheet } from '@/domain/importing/sheet';
import { loadCsv } from '@/services/csv';
import { pickFile } from '@/services/files';

interface ChosenSheet {
  name: string;
  sheet: Sheet;
}

/** Devices disagree on a CSV file's type, so the picker offers every file and the content decides. */
export function useSheet(onChosen: () => void) {
  const [chosen, setChosen] = useState<ChosenSheet | null>(null);
  const { mutate, error } = useMutation({
    async mutationFn() {
      const file = await pickFile();
      if (!file) return;
      setChosen(null);
      onChosen();
      assertImportableSize(file.size);
      const [{ readingsOf }, bytes] = await Promise.all([loadCsv(), file.bytes()]);
      setChosen({ name: file.name, sheet: sheetOf(readingsOf(bytes)) });
    },
  });
  return { chosen, error, choose: () => mutate() };
}
