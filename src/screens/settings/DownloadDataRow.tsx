import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useServices, useSession } from '../../hooks/useSession';

export function DownloadDataRow(): ReactElement {
  const { files } = useServices();
  const api = useSession((state) => state.api);
  const download = useAction(() =>
    files.shareDownload(api.getSource('downloadArchive'), {
      name: 'twinporch-data.zip',
      mimeType: 'application/zip',
    }),
  );
  return (
    <ListRow
      leading={
        download.errorText ? (
          <IconTile icon="alert-circle" tone="danger" />
        ) : (
          <IconTile icon="download" tone="info" />
        )
      }
      title="Download my data"
      detail={
        download.errorText ?? (download.isBusy ? 'Preparing your file…' : 'A ZIP of your records and photos')
      }
      trailing={download.isBusy ? <ActivityIndicator aria-hidden /> : undefined}
      onPress={download.run}
    />
  );
}
