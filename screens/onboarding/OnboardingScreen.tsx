import { CalendarsStep } from './CalendarsStep';
import { ChannelsStep } from './ChannelsStep';
import { ProfileStep } from './ProfileStep';
import { useFirstProfileForm } from './useFirstProfileForm';
import { useOnboardingStep } from './useOnboardingStep';

export function OnboardingScreen() {
  const navigation = useOnboardingStep();
  // Held here, so that going back a step keeps what was typed.
  const profileForm = useFirstProfileForm();

  if (navigation.stepNumber === 1) return <ChannelsStep navigation={navigation} />;
  if (navigation.stepNumber === 2) return <CalendarsStep navigation={navigation} />;
  return <ProfileStep navigation={navigation} {...profileForm} />;
}
