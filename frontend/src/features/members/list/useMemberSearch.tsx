import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, TextField } from '../../../components';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';

/** Render `searchButton` in the screen's header, and `searchField` above its list. */
export function useMemberSearch() {
  const { t } = useTranslation();
  const [text, setText] = useState<string>();
  const isSearching = text !== undefined;

  const searchButton = (
    <IconButton
      icon={isSearching ? X : Search}
      label={t(isSearching ? 'members.list.closeSearch' : 'members.list.search')}
      onPress={() => setText(isSearching ? undefined : '')}
    />
  );
  const searchField = isSearching && (
    <View style={styles.field}>
      <TextField
        label={t('members.list.search')}
        isLabelHidden
        placeholder={t('members.list.searchPlaceholder')}
        leading={<Icon icon={Search} size={18} color="textMuted" />}
        value={text}
        onChange={setText}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
      />
    </View>
  );
  return { isSearching, searchText: text?.trim() ?? '', searchButton, searchField };
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
