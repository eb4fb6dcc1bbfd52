// Metro handles import() itself, and Jest needs an experimental flag for it.
module.exports = ({template}) => ({
  visitor: {
    Import({parentPath}) {
      const [source] = parentPath.node.arguments;
      parentPath.replaceWith(template.expression.ast`
        Promise.resolve(require(${source})).then(loaded =>
          loaded.__esModule ? loaded : {...loaded, default: loaded},
        )
      `);
    },
  },
});
