import { useNavigation } from '@react-navigation/native';

import { LEGAL_DOCUMENTS } from '../../constants/legalDocuments';
import { useServices } from '../../context/ServicesContext';

/** Returns `openLegalDocument('terms' | 'privacy')`: the configured URL, or else the bundled text. */
export function useLegalDocuments() {
  const navigation = useNavigation();
  const { links } = useServices();

  return function openLegalDocument(document) {
    const showBundledText = () => navigation.navigate('Legal', { document });
    const { url } = LEGAL_DOCUMENTS[document];
    if (url) links.openUrl(url).catch(showBundledText);
    else showBundledText();
  };
}
