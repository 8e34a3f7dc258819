import { useEffect, useState } from 'react';
import { useServices } from '../../components/hooks/use-services';
import { hasDesignFiles } from '../../storage/design-files';

/** Returns whether the files of `design`, which can be null, have gone missing. */
export function useMissingFile(design) {
  const { files } = useServices();
  const [missingById, setMissingById] = useState({});

  useEffect(() => {
    if (design) {
      hasDesignFiles(files, design).then(hasFiles => {
        if (!hasFiles) {
          setMissingById(previous => ({ ...previous, [design.id]: true }));
        }
      });
    }
  }, [files, design]);

  return design !== null && missingById[design.id] === true;
}
