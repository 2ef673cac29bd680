import { IconTile } from '../../components/Icon';
import { Thumbnail } from '../../components/Thumbnail';
import { useAsset } from '../../hooks/useStores';
import type { Job } from '../../stores/records';
import { JOB_KIND_ICONS } from '../../theme/symbols';

/** The result, else the source, else the icon of the job's kind. */
export function JobThumbnail({ job }: { job: Job }) {
  const asset = useAsset(job.resultAssetId ?? job.sourceAssetId);
  const size = job.state === 'running' ? 64 : 48;
  if (job.state === 'failed')
    return <IconTile name="alert-circle-outline" tone="danger" size={size} />;
  return <Thumbnail asset={asset} size={size} placeholderIcon={JOB_KIND_ICONS[job.kind]} />;
}
