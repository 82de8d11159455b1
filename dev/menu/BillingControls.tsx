import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { getStores } from '@/stores/appStores';
import type { DevEnvironment } from '../DevEnvironment';
import { PURCHASE_MODES } from '../FakeBillingService';
import { ControlGroup } from './ControlGroup';

const SLOW_LATENCY_MS = 3000;
const SHORT_EXPIRY_MS = 60_000;

export function BillingControls({ environment }: { environment: DevEnvironment }) {
  const { billing, services } = environment;
  const { entitlement } = getStores(services);
  const state = useStore(billing.store);
  const plan = state.subscription?.plan;

  return (
    <>
      <ControlGroup title={`Subscription (store page opened: ${state.managementOpenCount})`}>
        <Chip label="Free" isSelected={!plan} onPress={() => billing.expireSubscription()} />
        <Chip
          label="Monthly"
          isSelected={plan === 'monthly'}
          onPress={() => billing.setSubscription('monthly')}
        />
        <Chip
          label="Annual"
          isSelected={plan === 'annual'}
          onPress={() => billing.setSubscription('annual')}
        />
        <Chip
          label="Expire in 1 min"
          disabled={!plan}
          onPress={() => plan && billing.setSubscription(plan, Date.now() + SHORT_EXPIRY_MS)}
        />
        <Chip label="Check now" onPress={() => entitlement.refreshEntitlement()} />
      </ControlGroup>
      <ControlGroup title="Purchase outcome">
        {PURCHASE_MODES.map((purchaseMode) => (
          <Chip
            key={purchaseMode}
            label={purchaseMode}
            isSelected={state.purchaseMode === purchaseMode}
            onPress={() => billing.updateState({ purchaseMode })}
          />
        ))}
        <Chip
          label="Approve pending"
          disabled={!state.pendingPlan}
          onPress={() => billing.approvePendingPurchase()}
        />
      </ControlGroup>
      <ControlGroup title="Store connection">
        <Chip
          label="Slow"
          isSelected={state.latencyMs > 0}
          onPress={() => billing.updateState({ latencyMs: state.latencyMs ? 0 : SLOW_LATENCY_MS })}
        />
        <Chip
          label="Unreachable"
          isSelected={state.isUnreachable}
          onPress={() => billing.updateState({ isUnreachable: !state.isUnreachable })}
        />
      </ControlGroup>
    </>
  );
}
