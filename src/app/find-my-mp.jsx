import { Keyboard, View } from 'react-native';
import { ConstituencyCard } from '@/components/constituency/constituency-card';
import { ConstituencyPicker } from '@/components/constituency/constituency-picker';
import { MyMpBenefits } from '@/components/constituency/my-mp-benefits';
import { PostcodeForm } from '@/components/constituency/postcode-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionHeading } from '@/components/ui/section-heading';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/hooks/use-go-back';
import { usePostcodeLookup } from '@/hooks/use-postcode-lookup';
import { useRoster } from '@/hooks/use-roster';
import { useSetMyConstituency } from '@/hooks/use-set-my-constituency';

/** The outcomes that show the picker, and the banner above it. */
const PICKER_BANNERS = {
  unavailable: {
    icon: 'wifi-off',
    message: 'Needs a connection; choose your constituency from the list instead.',
  },
  unknown: {
    icon: 'help-circle',
    message: 'Unknown postcode. Check it, or choose your constituency from the list.',
  },
  pickerRequested: null,
};

export default function FindMyMpScreen() {
  const { lookup, submitPostcode, setLookup } = usePostcodeLookup();
  const constituency = useRoster().constituenciesById.get(lookup?.constituencyId);
  const setMyConstituency = useSetMyConstituency();
  const goBack = useGoBack();
  const isPickerVisible = lookup?.outcome in PICKER_BANNERS;
  const banner = PICKER_BANNERS[lookup?.outcome];

  function findConstituency(postcode) {
    Keyboard.dismiss();
    return submitPostcode(postcode);
  }

  function confirmConstituency({ id }) {
    setMyConstituency(id);
    goBack();
  }

  return (
    <Screen title="Find my MP">
      {/* The form is hidden rather than unmounted, so the typed postcode is still there to correct. */}
      <View
        aria-hidden={isPickerVisible}
        className="flex-1"
        style={{ display: isPickerVisible ? 'none' : 'flex' }}
      >
        <ScrollBody>
          <Text role="heading" variant="display" className="pt-1">
            Who speaks for you?
          </Text>
          <Text tone="secondary" className="pb-3 pt-1.5">
            Enter your postcode to find your MP. It is used for this one lookup and never saved.
          </Text>
          <PostcodeForm onSubmit={findConstituency} onEdit={() => setLookup(null)} />
          {constituency && (
            <>
              <SectionHeading title="Your constituency" />
              <ConstituencyCard
                constituency={constituency}
                onConfirm={() => confirmConstituency(constituency)}
              />
            </>
          )}
          {lookup?.outcome === 'crownDependency' && (
            <View className="pt-3">
              <StateView
                icon="map-pin"
                title="This area has no MP at Westminster"
                message="Jersey, Guernsey and the Isle of Man have their own parliaments."
              />
            </View>
          )}
          <Button
            variant="link"
            className="mt-2"
            label={lookup ? 'Not your constituency? Choose from the list' : 'Choose from the list instead'}
            onPress={() => setLookup({ outcome: 'pickerRequested' })}
          />
          {!lookup && <MyMpBenefits />}
        </ScrollBody>
      </View>
      {isPickerVisible && (
        <>
          {banner && <Banner {...banner} className="mx-4 mb-2.5" />}
          <ConstituencyPicker
            header={
              <Button
                variant="outline"
                icon="map-pin"
                label="Back to postcode"
                onPress={() => setLookup(null)}
              />
            }
            onSelect={({ id }) => {
              Keyboard.dismiss();
              setLookup({ outcome: 'found', constituencyId: id });
            }}
          />
        </>
      )}
    </Screen>
  );
}
