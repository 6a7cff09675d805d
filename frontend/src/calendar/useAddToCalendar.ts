import { isFailure } from "../api/failure";
import { showToast } from "../components/overlays/overlayState";
import { useAppServices } from "../device/services";
import { useAppDispatch } from "../store/hooks";
import { addEvents, type CalendarHint } from "./addEvents";

/** The call to make after booking. Whatever goes wrong with the calendar, the booking stands, so it never throws. */
export function useAddToCalendar(): (bookings: { id: string }[]) => void {
  const dispatch = useAppDispatch();
  const { calendar, crashReporter } = useAppServices();

  function excuse(error: unknown): CalendarHint {
    if (!isFailure(error)) crashReporter?.reportError(error);
    return { text: "Your booking stands, but it is not in your calendar yet. Open the booking to add it." };
  }

  return async (bookings) => {
    if (!calendar || bookings.length === 0) return;
    const hint = await dispatch(addEvents(bookings.map(({ id }) => id))).catch(excuse);
    if (hint) showToast(hint.text, { tone: "neutral", action: hint.action });
  };
}
