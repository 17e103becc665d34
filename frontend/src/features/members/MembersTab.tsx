import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, QueryView, Screen, SkeletonList, TextField } from '../../components';
import { useTranslation } from '../../i18n';
import type { CommitteeTabProps } from '../../navigation';
import { spacing } from '../../theme';
import { useCommitteeQuery } from '../committees/queries';
import { MemberList } from './list/MemberList';

export function MembersTab({ committeeId }: CommitteeTabProps) {
  const { t } = useTranslation();
  const query = useCommitteeQuery(committeeId);
  const [searchText, setSearchText] = useState<string>();
  const isSearching = searchText !== undefined;

  return (
    <Screen
      title={query.data?.name ?? t('common.tabs.members')}
      isScrollable={false}
      trailing={
        query.data && (
          <IconButton
            icon={isSearching ? X : Search}
            label={t(isSearching ? 'members.list.closeSearch' : 'members.list.search')}
            onPress={() => setSearchText(isSearching ? undefined : '')}
          />
        )
      }
    >
      {isSearching && (
        <View style={styles.search}>
          <TextField
            label={t('members.list.search')}
            isLabelHidden
            placeholder={t('members.list.searchPlaceholder')}
            leading={<Icon icon={Search} size={18} color="textMuted" />}
            value={searchText}
            onChange={setSearchText}
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
          />
        </View>
      )}
      <QueryView query={query} skeleton={<SkeletonList rowCount={6} />} isPadded>
        {(committee) => (
          <MemberList
            committee={committee}
            searchText={searchText?.trim() ?? ''}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
