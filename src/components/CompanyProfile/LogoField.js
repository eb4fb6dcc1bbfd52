import {Image, View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {IconButton} from 'common/IconButton/IconButton';
import {Caption, Label} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function LogoField({logo}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const hasLogo = Boolean(logo.uri) || logo.isMissing;
  return (
    <View style={styles.section}>
      <Label>{t('companyProfile.logo')}</Label>
      <View style={styles.logoRow}>
        <View
          style={[
            styles.logoTile,
            logo.uri ? styles.filledLogoTile : styles.emptyLogoTile,
          ]}>
          {logo.uri ? (
            <Image
              accessible
              role="img"
              aria-label={t('companyProfile.logo')}
              source={{uri: logo.uri}}
              resizeMode="contain"
              style={styles.logoImage}
            />
          ) : (
            <Icon
              name={logo.isMissing ? 'file-x' : 'image'}
              size={22}
              color="textMuted"
            />
          )}
        </View>
        <Button
          variant="secondary"
          label={t(
            hasLogo ? 'companyProfile.replaceLogo' : 'companyProfile.addLogo',
          )}
          isBusy={logo.isPicking}
          onPress={logo.pickLogo}
          style={styles.fill}
        />
        {hasLogo && (
          <IconButton
            icon="trash"
            color="errorText"
            label={t('companyProfile.removeLogo')}
            onPress={logo.removeLogo}
          />
        )}
      </View>
      <Caption color={logo.isMissing ? 'errorText' : 'textMuted'}>
        {t(
          logo.isMissing
            ? 'companyProfile.logoMissing'
            : 'companyProfile.logoHint',
        )}
      </Caption>
    </View>
  );
}
