export type OrganisationErrorCode = 'planInactive';
