// The words of reminders. None says that HOV is on, because another phone may have cancelled it.
export default {
  channel: 'HOV reminders',
  start: {
    title: (start) => `HOV booked for ${start}`,
    body: (plates) => `${plates}: with fewer than 3 aboard, cancel before then.`,
  },
  extend: {
    title: (end) => `HOV due to end ${end}`,
    body: (plates, deadline) => `${plates}: a passenger can extend until ${deadline}.`,
  },
  end: {
    title: (end) => `HOV was due to end ${end}`,
    body: (plates) => `${plates}: tolls apply unless it was extended.`,
    finalBody: (plates) => `${plates}: tolls apply.`,
  },
};
