import { useState } from 'react';
import { View } from 'react-native';

import { version } from '../../../package.json';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { FONT_NOTICES, LICENCE_PARAGRAPHS } from './fontLicences';
import { SettingsGroup } from './SettingsGroup';

export function AboutSettings() {
  const [isShowingLicences, setIsShowingLicences] = useState(false);
  const hideLicences = () => setIsShowingLicences(false);
  return (
    <SettingsGroup title="About">
      <ListRow
        isGrouped
        badge={{ color: 'teal', icon: 'shield-check' }}
        title="Private by design"
        subtitle="No account and no network. Your history stays on this phone."
      />
      <ListRow
        isGrouped
        badge={{ color: 'indigo', icon: 'file-text' }}
        title="Font licences"
        onPress={() => setIsShowingLicences(true)}
      />
      <ListRow isGrouped badge={{ color: 'slate', icon: 'info' }} title="Version" value={version} />
      <Sheet
        isVisible={isShowingLicences}
        onDismiss={hideLicences}
        title="Font licences"
        subtitle="SIL Open Font License 1.1"
        badge={{ color: 'indigo', icon: 'file-text' }}
      >
        {FONT_NOTICES.map(({ family, copyright }) => (
          <View key={family}>
            <AppText variant="bodyStrong">{family}</AppText>
            <AppText variant="caption">{copyright}</AppText>
          </View>
        ))}
        {LICENCE_PARAGRAPHS.map(paragraph => (
          <AppText key={paragraph} variant="caption" color="onSurfaceVariant">
            {paragraph}
          </AppText>
        ))}
        <Button variant="outlined" label="Close" onPress={hideLicences} />
      </Sheet>
    </SettingsGroup>
  );
}
