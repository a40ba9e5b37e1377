import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import { useGetLegalDocumentsQuery } from '../../services/api/legalApi';
import type { Schemas } from '../../services/api/types';
import { ContactBar } from './ContactBar';

const SKELETON_SECTION_COUNT = 4;

type DocumentTextProps = { document: Schemas['LegalDocument'] };

function DocumentText({
  document: { title, sections },
}: DocumentTextProps): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[
        tw`gap-6 px-margin pt-2`,
        { paddingBottom: bottomInset },
      ]}
    >
      <Text role="heading" variant="title">
        {title}
      </Text>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={tw`gap-2`}>
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} color="secondary" selectable>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

function DocumentSkeleton(): ReactElement {
  return (
    <Skeleton style={tw`gap-6 px-margin pt-2`}>
      <SkeletonBlock style={tw`h-9.5 w-3/5`} />
      {Array.from({ length: SKELETON_SECTION_COUNT }, (_, index) => (
        <View key={index} style={tw`gap-2`}>
          <SkeletonBlock style={tw`h-5.5 w-2/5`} />
          <SkeletonBlock style={tw`h-16.5`} />
        </View>
      ))}
    </Skeleton>
  );
}

export function LegalScreen({ route }: RootScreenProps<'Legal'>): ReactElement {
  const query = useGetLegalDocumentsQuery();
  const { data } = query;

  return (
    <Screen>
      <StackHeader />
      {data && <DocumentText document={data[route.params.documentName]} />}
      {data && route.params.documentName === 'contact' && (
        <ContactBar email={data.contactEmail} />
      )}
      {!data && (
        <QueryFallback query={query} errorTitle="Couldn’t load this page">
          <DocumentSkeleton />
        </QueryFallback>
      )}
    </Screen>
  );
}
