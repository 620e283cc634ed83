import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { GALLERY_FILTERS, type GalleryFilter } from '@/takes/galleryCells';
import { OUTPUT_KIND_LABELS } from '@/text/labels';
import { spacing } from '@/theme';

const FILTER_LABELS: Record<GalleryFilter, string> = {
  all: 'All',
  ...OUTPUT_KIND_LABELS,
  photos: 'Photos',
};

interface FilterChipsProps {
  value: GalleryFilter;
  onChange: (filter: GalleryFilter) => void;
}

export function FilterChips({ value, onChange }: FilterChipsProps) {
  return (
    <View role="radiogroup" aria-label="Filter">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {GALLERY_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={FILTER_LABELS[filter]}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
