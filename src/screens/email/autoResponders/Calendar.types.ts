export interface CalendarProps {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}
