// Stands in for each file that the bundles leave out.
