export { Timeline as ScrolledTimeline } from "react-native-calendars";
