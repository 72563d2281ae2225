import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { LoadingView } from '../../components/LoadingView';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Text } from '../../components/Text';
import { useTask } from '../../components/useTask';
import { theme } from '../../constants/theme';
import { planLabels } from '../../domain/subscription/plans';
import type { PlanId } from '../../domain/subscription/types';
import type { ScreenProps } from '../../navigation/routes';
import { useFeedback, useStores } from '../../store/context';
import { AccessCard } from './AccessCard';
import { BenefitList } from './BenefitList';
import { PlanList } from './PlanList';
import { useAccess } from './useAccess';
import { usePlans } from './usePlans';

const PENDING_NOTICE = 'Your purchase is waiting for approval. It starts as soon as the store confirms it.';
const NOTHING_RESTORED_NOTICE = 'This store account has no active Lineset subscription.';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { purchase, restore } = useStores().subscription.getState();
  const { showToast } = useFeedback();
  const access = useAccess();
  const { request, retry } = usePlans();
  const { isRunning, errorMessage, runTask } = useTask();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>('annual');
  const [notice, setNotice] = useState<string | null>(null);

  const plans = request.phase === 'loaded' ? request.plans : [];
  const plan = plans.find(({ id }) => id === chosenPlanId) ?? plans[0];
  const offersPlans = access.state !== 'active';

  function showVisits(message?: string): void {
    navigation.popTo('VisitList');
    if (message) showToast({ message });
  }

  async function handlePurchase(planId: PlanId): Promise<void> {
    setNotice(null);
    const outcome = await purchase(planId);
    if (outcome === 'purchased') showVisits('Your subscription is active');
    if (outcome === 'pending') setNotice(PENDING_NOTICE);
  }

  async function handleRestore(): Promise<void> {
    setNotice(null);
    if (await restore()) showVisits('Your subscription is restored');
    else setNotice(NOTHING_RESTORED_NOTICE);
  }

  const footer = (
    <>
      {errorMessage && <Banner tone="red" title={errorMessage} />}
      {notice && <Banner tone="blue" title={notice} />}
      {offersPlans && (
        <Button
          variant="action"
          label={plan ? `Subscribe for ${plan.localizedPrice} a ${planLabels[plan.id].period}` : 'Subscribe'}
          isDisabled={!plan}
          isBusy={isRunning}
          onPress={() => plan && runTask(() => handlePurchase(plan.id))}
        />
      )}
      <View style={styles.links}>
        <Button
          variant="plain"
          label="Restore purchase"
          isBusy={isRunning && !offersPlans}
          isDisabled={isRunning || request.phase === 'loading'}
          onPress={() => runTask(handleRestore)}
          style={styles.link}
        />
        <Button
          variant="plain"
          label="Terms"
          onPress={() => navigation.navigate('Terms')}
          style={styles.link}
        />
        <Button
          variant="plain"
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
          style={styles.link}
        />
      </View>
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Subscription" leading="close" />}
      footer={footer}
      showsReadOnlyNotice={false}
    >
      <AccessCard access={access} />
      {access.state === 'expired' && (
        <ButtonRow>
          <Button variant="outlined" label="View visits" onPress={showVisits} />
          <Button variant="outlined" label="Make a backup" onPress={() => navigation.navigate('Backup')} />
        </ButtonRow>
      )}
      <BenefitList />
      {offersPlans && request.phase === 'loading' && <LoadingView label="Contacting the store" />}
      {offersPlans && request.phase === 'failed' && (
        <Banner
          tone="amber"
          icon="cloud-off"
          title="Plans are not available"
          message={request.message}
          actionLabel="Try again"
          onPress={retry}
        />
      )}
      {offersPlans && plan && (
        <PlanList plans={plans} selectedId={plan.id} isDisabled={isRunning} onSelect={setChosenPlanId} />
      )}
      <Text variant="caption" align="center">
        {offersPlans
          ? 'Charged when you subscribe. Renews until you cancel in your store account, at least 24 hours before the renewal.'
          : 'Change your plan or cancel it under Subscriptions in your App Store or Google Play account.'}
      </Text>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginVertical: -theme.spacing.sm,
  },
  link: { paddingHorizontal: theme.spacing.xs },
});
