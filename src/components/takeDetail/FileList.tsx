import Images from 'lucide-react-native/icons/images';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { CopiesByFileId } from '@/takes/fileCopies';
import { listStills, listVideos, sumSizeBytes } from '@/takes/fileLists';
import type { TakeRecord } from '@/takes/schema';
import { formatBytes } from '@/text/formatters';
import { describeCopies, describeFileCounts, getFileTitle } from '@/text/mediaDescriptions';
import { OUTPUT_KINDS } from '@modules/capture-engine/contract';

const VIDEO_ICONS = { vertical: RectangleVertical, horizontal: RectangleHorizontal };

interface FileListProps {
  record: TakeRecord;
  copiesByFileId: CopiesByFileId;
}

/** The size and location of each video. The stills share one row. */
export function FileList({ record, copiesByFileId }: FileListProps) {
  const stills = listStills(record);
  const videoGroups = OUTPUT_KINDS.flatMap((outputKind) => listVideos(record, outputKind)).map(
    (video) => ({
      title: getFileTitle(video),
      icon: VIDEO_ICONS[video.outputKind],
      files: [video],
    }),
  );
  const stillGroup = { title: describeFileCounts(stills), icon: Images, files: stills };
  const groups = stills.length > 0 ? [...videoGroups, stillGroup] : videoGroups;

  return (
    <RowGroup>
      {groups.map(({ title, icon, files }) => {
        const locations = new Set(files.map((file) => describeCopies(copiesByFileId[file.id])));
        return (
          <Row key={title} title={title} icon={icon} description={[...locations].join(' · ')}>
            <Text variant="mono" color="textSecondary">
              {formatBytes(sumSizeBytes(files))}
            </Text>
          </Row>
        );
      })}
    </RowGroup>
  );
}
