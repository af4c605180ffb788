export async function selectSettings(db) {
  const { id, ...settings } = await db.getFirstAsync("SELECT * FROM settings");
  return { ...settings, warrantyRemindersOn: Boolean(settings.warrantyRemindersOn) };
}

export async function updatePreferences(db, preferences) {
  const { expiringWindowDays, warrantyRemindersOn, warrantyLeadDays, appearance } = preferences;
  await db.runAsync(
    `UPDATE settings
     SET expiringWindowDays = ?, warrantyRemindersOn = ?, warrantyLeadDays = ?, appearance = ?`,
    [expiringWindowDays, Number(warrantyRemindersOn), warrantyLeadDays, appearance],
  );
}

export async function updateNotificationPermission(db, permission) {
  await db.runAsync("UPDATE settings SET notificationPermission = ?", [permission]);
}
